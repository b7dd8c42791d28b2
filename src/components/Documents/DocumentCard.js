import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Badge from 'common/Badge';
import Card from 'common/Card';
import Icon from 'common/Icon';
import Menu from 'common/Menu';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {useServices} from 'hooks/useServices';
import {documentsText} from 'localization/documents';
import {colors, sizes, spacing} from 'theme';
import {DOCUMENT_ACTIONS, getMenuItems} from './entryActions';
import {DOCUMENT_KINDS, getDocumentBadge} from './presentation';

const THUMBNAIL_ASPECT_RATIO = 1.5;

function DocumentCard({document, width, isPhone, onOpen, onOpenDialog}) {
  const {fileSystem} = useServices();
  const kind = DOCUMENT_KINDS[document.kind];
  const thumbnailHeight = Math.round(width / THUMBNAIL_ASPECT_RATIO);

  return (
    <Card
      isPadded={false}
      role="group"
      aria-label={document.name}
      style={{width}}>
      <Touchable
        aria-label={documentsText.open(document.name)}
        onPress={() => onOpen(document)}
        style={[styles.content, isPhone && styles.row]}>
        <View
          style={[
            styles.thumbnail,
            isPhone
              ? styles.sideThumbnail
              : [styles.topThumbnail, {height: thumbnailHeight}],
          ]}>
          {document.thumbnailPath ? (
            <Image
              source={{uri: fileSystem.getFileUri(document.thumbnailPath)}}
              resizeMode="cover"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon
              icon={kind.placeholderIcon}
              size={36}
              strokeWidth={1.4}
              color={colors.textSecondary}
            />
          )}
        </View>
        <View style={styles.details}>
          <View style={styles.titles}>
            <Text variant="label" weight="semibold" numberOfLines={2}>
              {document.name}
            </Text>
            <Text variant="caption" isSecondary>
              {kind.getSummary(document)}
            </Text>
          </View>
          <Badge {...getDocumentBadge(document, {isPhone})} />
        </View>
      </Touchable>
      <Menu
        label={documentsText.actionsFor(document.name)}
        items={getMenuItems(DOCUMENT_ACTIONS, document, onOpenDialog)}
        style={[styles.menu, {top: (isPhone ? 0 : thumbnailHeight) + 10}]}
      />
    </Card>
  );
}

export default memo(DocumentCard);

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  row: {flexDirection: 'row'},
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  topThumbnail: {borderBottomWidth: 1},
  sideThumbnail: {width: 120, borderRightWidth: 1},
  details: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  titles: {maxWidth: '100%', paddingRight: sizes.touchTarget - 14},
  menu: {position: 'absolute', right: spacing.xs},
});
