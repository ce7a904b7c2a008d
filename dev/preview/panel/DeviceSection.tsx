import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PermissionName } from '@device/permissions';
import { BILLING_OUTCOMES, type BillingOutcome } from '../../fakes/billing';
import { setPermission, switchStore } from '../adapters/stores';
import { Section } from './Section';

const PERMISSION_SWITCHES: { name: PermissionName; label: string }[] = [
  { name: 'camera', label: 'Camera permission' },
  { name: 'microphone', label: 'Microphone permission' },
  { name: 'notifications', label: 'Notification permission' },
];

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label className="panel-row">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

export function DeviceSection(): ReactElement {
  const { isOnline, permissions, billingOutcome } = useStore(switchStore);

  return (
    <Section title="Device">
      <Switch label="Network" isOn={isOnline} onChange={isOn => switchStore.setState({ isOnline: isOn })} />
      {PERMISSION_SWITCHES.map(({ name, label }) => (
        <Switch key={name} label={label} isOn={permissions[name]} onChange={isOn => setPermission(name, isOn)} />
      ))}
      <label className="panel-row">
        Billing outcome
        <select
          value={billingOutcome}
          onChange={event => switchStore.setState({ billingOutcome: event.target.value as BillingOutcome })}
        >
          {BILLING_OUTCOMES.map(outcome => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
    </Section>
  );
}
