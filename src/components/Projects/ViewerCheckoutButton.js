import {useLayout} from 'hooks/useLayout';
import CheckoutButton from './CheckoutButton';

export default function ViewerCheckoutButton({documentId}) {
  const {isLandscape} = useLayout();
  return <CheckoutButton documentId={documentId} isCollapsed={!isLandscape} />;
}
