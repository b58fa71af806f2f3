import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Gradient from '../../components/common/Gradient';
import type { IconName } from '../../components/common/Icon';
import IconDisc from '../../components/common/IconDisc';
import Logo from '../../components/common/Logo';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { SPACE } from '../../theme';

interface Props {
  title: string;
  hint: string;
  icon?: IconName;
}

export default function SignInFrame({
  title,
  hint,
  icon,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Gradient name="signIn" vertical style={styles.fill}>
      <StatusBar barStyle="light-content" />
      <SafeAreaView style={styles.fill}>
        <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
            <Stack gap="lg" style={styles.column}>
              <Stack align="center" style={styles.heading}>
                {icon ? <IconDisc icon={icon} size={64} /> : <Logo size={88} />}
                <Text kind={icon ? 'figure' : 'hero'} role="heading" aria-level={1} align="center">
                  {title}
                </Text>
                <Text tone="quiet" align="center" style={styles.hint}>
                  {hint}
                </Text>
              </Stack>
              {children}
            </Stack>
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xxl },
  column: { alignSelf: 'center', width: '100%', maxWidth: 400 },
  hint: { alignSelf: 'stretch' },
  heading: { marginBottom: SPACE.md },
});
