import Share from 'react-native-share';

export async function handOverFile(file: Blob, fileName: string): Promise<void> {
  const url = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
  await Share.open({
    // With `url` and `filename`, Android would add the extension a second time.
    urls: [url],
    filenames: [fileName],
    type: file.type,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
