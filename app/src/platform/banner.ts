import { Notifier } from 'react-native-notifier';
import BannerCard, { BANNER_MS } from '../components/common/BannerCard';
import type { Banner } from './types';

export function showBanner(banner: Banner): void {
  Notifier.showNotification({
    duration: BANNER_MS,
    Component: BannerCard,
    componentProps: { banner, onDone: () => Notifier.hideNotification() },
  });
}
