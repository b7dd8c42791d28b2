import {StyleSheet} from 'react-native';
import {useLayout} from 'hooks/useLayout';
import {spacing} from 'theme';
import CheckoutButton from './CheckoutButton';

// A narrower window has no room for the label beside the five other actions.
const MIN_LABELED_WIDTH = 375;

export default function ViewerCheckoutButton({documentId}) {
  const {isPhone, width} = useLayout();
  return (
    <CheckoutButton
      documentId={documentId}
      isCollapsed={width < MIN_LABELED_WIDTH}
      style={!isPhone && styles.besideShare}
    />
  );
}

const styles = StyleSheet.create({besideShare: {marginRight: spacing.sm}});
