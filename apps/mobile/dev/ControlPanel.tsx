import { useStore } from 'zustand';
import type { Coordinates } from '../src/services/apiTypes';
import type { PermissionName } from '../src/services/types';
import { POSITION_BY_NAME, previewStore } from './previewStore';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['microphone', 'Allow microphone'],
  ['speechRecognition', 'Allow speech recognition'],
  ['location', 'Allow location'],
];

function formatPosition(position: Coordinates | null): string {
  return position ? `${position.lat}, ${position.lng}` : '';
}

/** Returns null unless `text` is a latitude and a longitude separated by a comma. */
function parsePosition(text: string): Coordinates | null {
  const [lat = NaN, lng = NaN] = text.split(',').map(part => parseFloat(part));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Restarts the app, which would otherwise use its cached position for up to two minutes. */
function applyPosition(position: Coordinates | null): void {
  previewStore.setState({ position });
  window.location.reload();
}

function setPermission(name: PermissionName, isGranted: boolean): void {
  previewStore.setState(state => ({
    permissions: { ...state.permissions, [name]: isGranted ? 'granted' : 'denied' },
  }));
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <label className="checkbox">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

function PositionField({ position }: { position: Coordinates | null }) {
  return (
    <form action={form => applyPosition(parsePosition(String(form.get('position'))))}>
      <label>
        Position (Enter applies it)
        <input name="position" defaultValue={formatPosition(position)} placeholder="Unavailable" />
      </label>
      {Object.entries(POSITION_BY_NAME).map(([name, preset]) => (
        <button key={name} type="button" onClick={() => applyPosition(preset)}>
          {name}
        </button>
      ))}
    </form>
  );
}

/** Sets the inputs of the simulated phone and shows its outputs. */
export function ControlPanel() {
  const state = useStore(previewStore);

  return (
    <aside className="panel" aria-label="Simulated phone">
      <h1>Simulated phone</h1>
      <label>
        Next phrase
        <input
          value={state.queuedPhrases[0] ?? ''}
          placeholder="An example request"
          onChange={event =>
            previewStore.setState({ queuedPhrases: [event.target.value].filter(Boolean) })
          }
        />
      </label>
      <PositionField position={state.position} />
      <div>
        {PERMISSION_LABELS.map(([name, label]) => (
          <Checkbox
            key={name}
            label={label}
            isChecked={state.permissions[name] !== 'denied'}
            onChange={isGranted => setPermission(name, isGranted)}
          />
        ))}
        <Checkbox
          label="Online"
          isChecked={state.isOnline}
          onChange={isOnline => previewStore.setState({ isOnline })}
        />
        <Checkbox
          label="Google Maps installed"
          isChecked={state.isGoogleMapsInstalled}
          onChange={isGoogleMapsInstalled => previewStore.setState({ isGoogleMapsInstalled })}
        />
      </div>
      <label>
        Opened URL <output>{state.openedUrls.at(-1) ?? 'None'}</output>
      </label>
      <label>
        Spoken reply <output>{state.spokenTexts.at(-1) ?? 'None'}</output>
      </label>
      {state.sharedText && (
        <label>
          Shared text <output>{state.sharedText}</output>
        </label>
      )}
    </aside>
  );
}
