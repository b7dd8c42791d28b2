import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {Keyboard, StyleSheet, View} from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Dialog from 'common/Dialog';
import EmptyState from 'common/EmptyState';
import Screen from 'common/Screen';
import SearchField from 'common/SearchField';
import Skeleton from 'common/Skeleton';
import Text from 'common/Text';
import {useLayout} from 'hooks/useLayout';
import {createTextMatcher, foldText} from 'localization/collation';
import {commonText} from 'localization/common';
import {licensesText} from 'localization/licenses';
import {sizes, spacing} from 'theme';
import LicenseList from './LicenseList';
import {useLicenses} from './useLicenses';

const SKELETON_ROW_COUNT = 6;

export default function Licenses() {
  const navigation = useNavigation();
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const {licenses, error, retry} = useLicenses();
  const [query, setQuery] = useState('');
  const [openEntry, setOpenEntry] = useState(null);

  function showEntry(entry) {
    Keyboard.dismiss();
    setOpenEntry(entry);
  }

  function renderBody() {
    if (error) {
      return (
        <EmptyState
          icon={CircleAlert}
          tone="error"
          message={licensesText.loadFailed}
          action={{label: commonText.retry, onPress: retry}}
        />
      );
    }
    if (!licenses) {
      return (
        <View aria-busy aria-label={commonText.loading} style={styles.skeleton}>
          {Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
            <Skeleton key={index} height={sizes.touchTarget} />
          ))}
        </View>
      );
    }
    const matchesQuery = createTextMatcher(query);
    const entries = licenses.entries.filter(({name, license}) =>
      matchesQuery(foldText(`${name} ${license}`)),
    );
    return entries.length > 0 ? (
      <LicenseList entries={entries} onOpen={showEntry} />
    ) : (
      <EmptyState
        icon={Search}
        title={licensesText.noMatchTitle}
        message={licensesText.noMatchMessage}
      />
    );
  }

  return (
    <Screen
      title={licensesText.title}
      onBack={navigation.goBack}
      isScrollable={false}
      contentStyle={{paddingBottom: spacing.lg + (isPhone ? 0 : insets.bottom)}}
      header={
        <SearchField
          isOutlined
          label={licensesText.search}
          value={query}
          onChangeText={setQuery}
        />
      }>
      {renderBody()}
      {openEntry && (
        <Dialog
          width={680}
          title={openEntry.name}
          subtitle={licensesText.details(openEntry)}
          onClose={() => setOpenEntry(null)}>
          {licenses.texts[openEntry.textIndex].map((paragraph, index) => (
            <Text key={index} selectable>
              {paragraph}
            </Text>
          ))}
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md},
});
