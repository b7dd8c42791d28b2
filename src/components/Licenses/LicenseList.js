import {FlatList, StyleSheet, View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Card from 'common/Card';
import Icon from 'common/Icon';
import ListRow from 'common/ListRow';
import {licensesText} from 'localization/licenses';
import {colors, spacing} from 'theme';

const Separator = () => <View style={styles.separator} />;

export default function LicenseList({entries, onOpen}) {
  return (
    <Card isPadded={false} style={styles.card}>
      <FlatList
        data={entries}
        initialNumToRender={20}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Separator}
        renderItem={({item: entry}) => (
          <ListRow
            title={entry.name}
            subtitle={licensesText.details(entry)}
            trailing={
              <Icon
                icon={ChevronRight}
                size={18}
                color={colors.textSecondary}
              />
            }
            onPress={() => onOpen(entry)}
            style={styles.row}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexShrink: 1},
  row: {paddingHorizontal: spacing.sm},
  separator: {height: 1, backgroundColor: colors.border},
});
