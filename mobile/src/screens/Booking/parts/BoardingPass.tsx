import { useText } from '@fleet/client';
import { passCodeOf, passTextOf } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Text } from '../../../components';
import { colors, radii, space } from '../../../theme';
import { bookingMessages } from '../booking-messages';

/** Dark on light, since scanners miss an inverted code. */
export function BoardingPass({ seatId }: { seatId: string }): ReactElement {
  const t = useText(bookingMessages);
  const code = passCodeOf(seatId);
  return (
    <View style={styles.pass}>
      <Text variant="section" color="onLight">
        {t('pass')}
      </Text>
      <QRCode
        value={passTextOf(seatId)}
        size={168}
        color={colors.onLight}
        backgroundColor={colors.text}
      />
      <Text
        variant="heading"
        color="onLight"
        aria-label={t('passCode', { code })}
        style={styles.code}
      >
        {code}
      </Text>
      <Text variant="detail" color="borderStrong" center>
        {t('passHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {
    alignItems: 'center',
    gap: 8,
    padding: space.card,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  code: { letterSpacing: 6, writingDirection: 'ltr' },
});
