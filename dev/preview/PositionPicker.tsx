import { POSITION_STORAGE_KEY, SIMULATED_POSITIONS } from '../simulated-positions';

/** Chooses what the preview's phone answers when the app asks for its position. */
export function PositionPicker() {
  return (
    <select
      aria-label="Phone position"
      defaultValue={localStorage.getItem(POSITION_STORAGE_KEY) ?? ''}
      onChange={event => {
        localStorage.setItem(POSITION_STORAGE_KEY, event.target.value);
        location.reload();
      }}
    >
      <option value="">This browser's position</option>
      {Object.keys(SIMULATED_POSITIONS).map(name => (
        <option key={name}>{name}</option>
      ))}
    </select>
  );
}
