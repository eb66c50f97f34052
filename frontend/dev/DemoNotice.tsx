import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SERVER_URL, USES_FAKE_SERVER } from './serverUrl';
import { TEST_LOGIN } from './testLogin';

const RETRY_DELAY_MS = 2000;

/** Asks the backend until it answers, since it can start later than the app. */
function useIsDemo(): boolean {
  const [isDemo, setIsDemo] = useState(USES_FAKE_SERVER);
  useEffect(() => {
    if (USES_FAKE_SERVER) return;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const fetchStatus = (): void => {
      fetch(`${SERVER_URL}/dev/status`)
        .then((response) => response.json())
        .then((status: { usesFakeProcessors: boolean }) => setIsDemo(status.usesFakeProcessors))
        .catch(() => (retryTimer = setTimeout(fetchStatus, RETRY_DELAY_MS)));
    };
    fetchStatus();
    return () => clearTimeout(retryTimer);
  }, []);
  return isDemo;
}

export function DemoNotice(): ReactElement | null {
  if (!useIsDemo()) return null;
  return (
    <SafeAreaView edges={['top']} style={styles.notice}>
      <Text style={styles.text}>
        Demo: whatever you say, a scripted meeting appears.{'\n'}
        Test login: {TEST_LOGIN.email} / {TEST_LOGIN.password}
      </Text>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  notice: { backgroundColor: '#92400E' },
  text: { color: '#FFFFFF', fontSize: 12, padding: 4, textAlign: 'center' },
});
