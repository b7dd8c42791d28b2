import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Banner from 'common/Banner';
import {exportText} from 'localization/export';

const CERTIFICATION_LEVELS_WITHOUT_COMMENTS = [1, 2];

/** Says what sharing does to a PDF's signature or password. `isRewritten` is false when the export only appends. */
export default function ProtectionNotice({structure, isRewritten, hasMarkups}) {
  const {isSigned, isEncrypted, requiresPassword, certificationLevel} =
    structure;
  if (isSigned && (isRewritten || (isEncrypted && hasMarkups))) {
    return <Banner tone="warning" text={exportText.signatureLost} />;
  }
  if (
    hasMarkups &&
    CERTIFICATION_LEVELS_WITHOUT_COMMENTS.includes(certificationLevel)
  ) {
    return <Banner tone="warning" text={exportText.certificationBroken} />;
  }
  if (isSigned && hasMarkups) {
    return <Banner icon={ShieldCheck} text={exportText.signatureKept} />;
  }
  return requiresPassword ? (
    <Banner icon={Lock} tone="neutral" text={exportText.passwordKept} />
  ) : null;
}
