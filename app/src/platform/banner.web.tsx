import { View } from 'react-native';
import BannerCard, { BANNER_MS, placeBanner } from '../components/common/BannerCard';
import { bannerLayer } from './layers.web';
import type { Banner } from './types';

let timer: ReturnType<typeof setTimeout>;
const hide = (): void => bannerLayer.show(null);

export function showBanner(banner: Banner): void {
  clearTimeout(timer);
  timer = setTimeout(hide, BANNER_MS);
  bannerLayer.show(
    <View style={placeBanner(banner)}>
      <BannerCard banner={banner} onDone={hide} />
    </View>,
  );
}
