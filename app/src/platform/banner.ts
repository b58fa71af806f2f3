import { View } from 'react-native';
import { NotifierRoot, type NotifierProps } from 'react-native-notifier';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import BannerCard, { BANNER_MS, placeBanner } from '../components/common/BannerCard';
import type { Banner } from './types';

const hosts = new Set<NotifierRoot>();

/** Where banners are drawn. A sheet is a window over the app's, so each has a host of its own. */
export class BannerHost extends NotifierRoot {
  constructor(props: NotifierProps) {
    super(props);
    // Until the first banner the library would draw a blank one, in the deprecated SafeAreaView.
    this.state = { ...this.state, Component: View };
  }

  override componentDidMount(): void {
    hosts.add(this);
  }

  override componentWillUnmount(): void {
    hosts.delete(this);
    super.componentWillUnmount();
  }
}

const hide = (): void => hosts.forEach(host => host.hideNotification());

export function showBanner(banner: Banner): void {
  hosts.forEach(host =>
    host.showNotification({
      duration: BANNER_MS,
      containerStyle: placeBanner(banner, initialWindowMetrics?.insets.top),
      Component: BannerCard,
      componentProps: { banner, onDone: hide },
    }),
  );
}
