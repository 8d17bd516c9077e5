interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const Switch = ({label, isOn, onChange}: SwitchProps) => (
  <label className="switch">
    <input
      type="checkbox"
      role="switch"
      checked={isOn}
      onChange={event => onChange(event.target.checked)}
    />
    {label}
  </label>
);
