import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Camera from 'lucide-react-native/icons/camera';
import Icon from 'common/Icon';
import Menu from 'common/Menu';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {mediaText} from 'localization/media';
import {selectImportCount} from 'store/media/selectors';
import {colors, radii} from 'theme';

/** Opens the menu of `sources`, a result of `useAttachmentSources`. */
export default function AddTile({markupId, sources, style}) {
  const isImporting = useSelector(
    state => selectImportCount(state, markupId) > 0,
  );
  return (
    <Menu
      items={sources.menuItems}
      style={style}
      renderTrigger={openMenu => (
        <Touchable
          aria-label={mediaText.addAttachment}
          aria-busy={isImporting}
          onPress={openMenu}
          style={styles.tile}>
          {isImporting ? (
            <ActivityIndicator aria-hidden color={colors.accentText} />
          ) : (
            <Icon icon={Camera} color={colors.accentText} />
          )}
          <Text variant="caption" weight="medium" color={colors.accentText}>
            {isImporting ? mediaText.preparing : mediaText.add}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
});
