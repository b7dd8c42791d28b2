import Text from 'common/Text';

/** The small grey label above a field or a group of controls. */
export default function SectionLabel(textProps) {
  return <Text variant="caption" weight="medium" isSecondary {...textProps} />;
}
