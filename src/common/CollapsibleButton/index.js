import Button from 'common/Button';
import IconButton from 'common/IconButton';

/** A Button that shows only its icon where there is no room for the label. */
export default function CollapsibleButton({
  isCollapsed,
  variant,
  isBusy,
  ...props
}) {
  return isCollapsed ? (
    <IconButton isOutlined isDisabled={isBusy} {...props} />
  ) : (
    <Button variant={variant} isBusy={isBusy} {...props} />
  );
}
