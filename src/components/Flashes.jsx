import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/styles';
import { COLUMN, RADIUS, SPACE, TARGET } from '../theme/tokens';
import { Stack } from './Layout';
import { Notice } from './Notice';

export const flashDone = (message) => showMessage({ message, type: 'success', duration: 2000 });

export const flashWarning = (message) => showMessage({ message, type: 'warning', duration: 6000 });

export const flashError = ({ message }) => showMessage({ message, type: 'danger', duration: 6000 });

function Flash({ message: { message, type } }) {
  useEffect(() => {
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  // Over the header's title, so that neither Back nor the page is covered.
  const place = { padding: SPACE.xs, paddingLeft: TARGET + SPACE.xs, marginTop: useSafeAreaInsets().top };
  return (
    <Stack pointerEvents="none" style={[COLUMN, place]} accessibilityLiveRegion="polite">
      <Stack style={{ borderRadius: RADIUS.field, boxShadow: useColors().cardShadow }}>
        <Notice tone={type}>{message}</Notice>
      </Stack>
    </Stack>
  );
}

const OVER_EVERYTHING = { position: 'absolute', top: 0, left: 0, right: 0 };

/** A flash never takes a tap that was meant for what lies under it. */
export const Flashes = () => (
  <Stack pointerEvents="none" style={OVER_EVERYTHING}>
    <FlashMessage position="top" MessageComponent={Flash} />
  </Stack>
);
