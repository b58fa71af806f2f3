import Share from 'react-native-share';

export async function handOverFile(file: Blob, fileName: string, type: string): Promise<void> {
  const url = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    // Android's downloads have no type, and without one no viewer or printer offers itself.
    reader.readAsDataURL(file.type ? file : file.slice(0, file.size, type));
  });
  await Share.open({
    // With `url` and `filename`, Android would add the extension a second time.
    urls: [url],
    filenames: [fileName],
    type,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
