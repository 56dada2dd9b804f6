import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../theme';
import { AppText } from './AppText';

const WARNING_BELOW_PERCENT = 60;

type ComplianceRingProps = {
  /** A whole percent, or null when nothing was prescribed. */
  percent: number | null;
  size?: number;
};

export function ComplianceRing({ percent, size = 44 }: ComplianceRingProps) {
  const { t } = useTranslation();
  const strokeWidth = size / 11;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  return (
    <View
      accessible
      role="img"
      aria-label={
        percent === null
          ? t('ui.noCompliance')
          : t('ui.compliance', { percent })
      }
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.translucentLight} />
          {percent !== null && percent > 0 && (
            <Circle
              {...circle}
              stroke={
                percent < WARNING_BELOW_PERCENT
                  ? colors.warning
                  : colors.success
              }
              strokeDasharray={[(circumference * percent) / 100, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <AppText
        variant="smallStrong"
        tone={percent === null ? 'muted' : 'primary'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.3, lineHeight: size * 0.42 }}
      >
        {percent ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
