import BannerCard, { BANNER_MS } from '../components/common/BannerCard';
import { bannerLayer } from './layers.web';
import type { Banner } from './types';

let timer: ReturnType<typeof setTimeout>;
const hide = (): void => bannerLayer.show(null);

export function showBanner(banner: Banner): void {
  clearTimeout(timer);
  timer = setTimeout(hide, BANNER_MS);
  bannerLayer.show(<BannerCard banner={banner} onDone={hide} />);
}
