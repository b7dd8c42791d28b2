import {StyleSheet} from 'react-native';
import {useLayout} from 'hooks/useLayout';
import {spacing} from 'theme';
import CheckoutButton from './CheckoutButton';

export default function ViewerCheckoutButton({documentId}) {
  const {isLandscape, isPhone} = useLayout();
  return (
    <CheckoutButton
      documentId={documentId}
      isCollapsed={!isLandscape}
      style={!isPhone && styles.besideShare}
    />
  );
}

const styles = StyleSheet.create({besideShare: {marginRight: spacing.sm}});
