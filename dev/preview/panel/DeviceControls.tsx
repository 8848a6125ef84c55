import { useState } from "react";
import { readDeviceSettings, type DeviceSettings, type PreviewControls } from "../previewControls";

const PERMISSION_SETTINGS = [
  { name: "cameraPermission", label: "Camera permission" },
  { name: "locationPermission", label: "Location permission" },
] as const;

type EventFormProps = { label: string; action: string; onSubmit: (value: string) => void };

function EventForm({ label, action, onSubmit }: EventFormProps) {
  return (
    <form className="row" action={(formData) => onSubmit(String(formData.get("value")))}>
      <input type="text" name="value" required aria-label={label} placeholder={label} />
      <button>{action}</button>
    </form>
  );
}

/** `getControls` returns undefined until the app has loaded. */
export function DeviceControls({
  getControls,
}: {
  getControls: () => PreviewControls | undefined;
}) {
  const [settings, setSettings] = useState(readDeviceSettings);

  function updateSettings(changes: Partial<DeviceSettings>): void {
    getControls()?.updateSettings(changes);
    setSettings(readDeviceSettings());
  }

  return (
    <>
      <label className="row">
        Offline
        <input
          type="checkbox"
          checked={!settings.isOnline}
          onChange={({ target }) => updateSettings({ isOnline: !target.checked })}
        />
      </label>
      {PERMISSION_SETTINGS.map(({ name, label }) => (
        <label key={name} className="row">
          {label}
          <select
            value={settings[name]}
            onChange={({ target }) => updateSettings({ [name]: target.value })}
          >
            <option>granted</option>
            <option>denied</option>
            <option>blocked</option>
          </select>
        </label>
      ))}
      <label className="row">
        200% font size
        <input
          type="checkbox"
          checked={settings.fontScale > 1}
          onChange={({ target }) => {
            updateSettings({ fontScale: target.checked ? 2 : 1 });
            getControls()?.restartApp();
          }}
        />
      </label>
      <EventForm label="Asset tag" action="Scan" onSubmit={(tag) => getControls()?.emitScan(tag)} />
      <EventForm
        label="Alert id"
        action="Open push"
        onSubmit={(alertId) => getControls()?.emitPushOpen(alertId)}
      />
    </>
  );
}
