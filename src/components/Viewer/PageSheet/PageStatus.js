import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Banner from 'common/Banner';
import {commonText} from 'localization/common';
import {describeError} from 'localization/errors';
import {viewerErrorText, viewerText} from 'localization/viewer';
import {colors, shadows, spacing} from 'theme';

export default function PageStatus({isLoaded, error, onRetry}) {
  if (isLoaded && !error) {
    return null;
  }
  return (
    <View style={styles.frame}>
      {error ? (
        <Banner
          tone="error"
          title={viewerText.sheetFailedTitle}
          text={describeError(error, viewerErrorText)}
          action={{label: commonText.retry, onPress: onRetry}}
          style={styles.banner}
        />
      ) : (
        <ActivityIndicator
          aria-label={viewerText.loadingSheet}
          size="large"
          color={colors.textSecondary}
          style={styles.indicator}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  banner: {width: '100%', maxWidth: 480, ...shadows.floating},
  indicator: {pointerEvents: 'none'},
});
