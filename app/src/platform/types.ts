import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Tokens } from '@school-hr/core/contract/accounts';
import type {
  Assertion,
  Attestation,
  CreationOptions,
  RequestOptions,
} from '@school-hr/core/contract/passkeys';
import type { IconName } from '../components/common/Icon';
import type { Tone } from '../theme';

// What each module here and its `.web` twin have in common.

export interface Vault {
  /** How the server is asked to hand over the refresh token. */
  delivery: { cookie?: boolean };
  read(): Promise<Tokens | null>;
  write(tokens: Tokens | null): Promise<void>;
}

/** The device's passkey prompts. Each answers with null if the user backs out. */
export interface Authenticator {
  isAvailable(): boolean;
  create(options: CreationOptions): Promise<Attestation | null>;
  sign(options: RequestOptions): Promise<Assertion | null>;
}

export interface Banner {
  title: string;
  text?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?(): void;
}

export interface Question {
  title: string;
  message: string;
  /** The confirming button. Without it the dialog only informs. */
  action?: string;
  destructive?: boolean;
}

export interface GradientFillProps {
  colors: string[];
  vertical?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export interface ScreenLayerProps {
  isInFront: boolean;
  children: ReactNode;
}

export interface SheetFrameProps {
  label: string;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  /** False while closing would lose something, so that it goes through `onClose` and can be refused. */
  draggable: boolean;
  onClose(): void;
}

export interface PickedFile {
  name: string;
  bytes: Blob;
}

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty for none. */
  value: string;
  min?: string;
  max?: string;
  onChange(value: string): void;
}

export type LocationFault = 'denied' | 'off' | 'approximate' | 'weak' | 'insecure';
