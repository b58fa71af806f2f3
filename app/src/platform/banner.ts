import { Notifier } from 'react-native-notifier';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import BannerCard, { BANNER_MS, placeBanner } from '../components/common/BannerCard';
import type { Banner } from './types';

export function showBanner(banner: Banner): void {
  Notifier.showNotification({
    duration: BANNER_MS,
    containerStyle: placeBanner(banner, initialWindowMetrics?.insets.top),
    Component: BannerCard,
    componentProps: { banner, onDone: () => Notifier.hideNotification() },
  });
}
