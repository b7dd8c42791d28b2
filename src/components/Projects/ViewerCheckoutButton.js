import {StyleSheet} from 'react-native';
import {useLayout} from 'hooks/useLayout';
import {spacing} from 'theme';
import CheckoutButton from './CheckoutButton';

export default function ViewerCheckoutButton({documentId}) {
  const {isPhone} = useLayout();
  return (
    <CheckoutButton
      documentId={documentId}
      isCollapsed={isPhone}
      style={!isPhone && styles.besideShare}
    />
  );
}

const styles = StyleSheet.create({besideShare: {marginRight: spacing.sm}});
