import Button from 'common/Button';
import IconButton from 'common/IconButton';

/** A Button that shows only its icon where there is no room for the label. */
export default function CollapsibleButton({
  isCollapsed,
  variant = 'primary',
  isBusy,
  ...props
}) {
  const isPrimary = variant === 'primary';
  return isCollapsed ? (
    <IconButton
      isPrimary={isPrimary}
      isOutlined={!isPrimary}
      isDisabled={isBusy}
      {...props}
    />
  ) : (
    <Button variant={variant} isBusy={isBusy} {...props} />
  );
}
