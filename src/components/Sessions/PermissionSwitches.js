import Switch from 'common/Switch';
import {sessionsText} from 'localization/sessions';
import {PERMISSION_NAMES} from 'shared/commandSchemas';

/** Calls `onChange` with the one permission that changed. */
export default function PermissionSwitches({permissions, onChange}) {
  return PERMISSION_NAMES.map(name => (
    <Switch
      key={name}
      label={sessionsText.permissionLabels[name]}
      description={sessionsText.permissionDescriptions[name]}
      value={permissions[name]}
      onChange={isAllowed => onChange({[name]: isAllowed})}
    />
  ));
}
