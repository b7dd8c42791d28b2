import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from 'common/Card';
import IconTile from 'common/IconTile';
import ListRow from 'common/ListRow';
import SectionLabel from 'common/SectionLabel';
import {useLayout} from 'hooks/useLayout';
import {connectionsText, providerNames} from 'localization/connections';
import {STORAGE_PROVIDERS} from 'shared/storageProviders';
import {selectConfiguredProviders} from 'store/connections/selectors';
import {selectIsOnline} from 'store/network/slice';
import {colors, sizes, spacing} from 'theme';
import {PROVIDER_ICONS} from './appearance';

function getHint(provider, {isConfigured, isBusy}) {
  if (!isConfigured) {
    return connectionsText.notConfigured;
  }
  if (isBusy) {
    return connectionsText.connecting;
  }
  return provider === 'webdav'
    ? connectionsText.webdavHint
    : connectionsText.signInHint;
}

export default function ProviderTiles({busyProvider, onConnect}) {
  const {isPhone, isLandscape} = useLayout();
  const isOnline = useSelector(selectIsOnline);
  const configuredProviders =
    useSelector(selectConfiguredProviders) ?? STORAGE_PROVIDERS;
  const tabletStyle = isLandscape ? styles.quarterTile : styles.halfTile;

  function renderTile(provider) {
    const isConfigured = configuredProviders.includes(provider);
    const isBusy = provider === busyProvider;
    return (
      <Card key={provider} isPadded={false} style={!isPhone && tabletStyle}>
        <ListRow
          aria-label={connectionsText.connect(provider)}
          title={providerNames[provider]}
          subtitle={getHint(provider, {isConfigured, isBusy})}
          leading={
            isBusy ? (
              <ActivityIndicator color={colors.accent} style={styles.spinner} />
            ) : (
              <IconTile icon={PROVIDER_ICONS[provider]} tone="neutral" />
            )
          }
          isDisabled={!isOnline}
          onPress={() => onConnect(provider)}
          style={styles.row}
        />
      </Card>
    );
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{connectionsText.addAccount}</SectionLabel>
      <View style={[styles.tiles, !isPhone && styles.wrappedTiles]}>
        {STORAGE_PROVIDERS.map(renderTile)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  tiles: {gap: spacing.md},
  wrappedTiles: {flexDirection: 'row', flexWrap: 'wrap'},
  quarterTile: {flexGrow: 1, flexBasis: '22%'},
  halfTile: {flexGrow: 1, flexBasis: '45%'},
  row: {flexGrow: 1, padding: spacing.xs},
  spinner: {width: sizes.touchTarget, height: sizes.touchTarget},
});
