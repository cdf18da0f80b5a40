const MAX_SEGMENT_COUNT = 3;

/** One scenario parameter: a segmented control, or a menu when it has many options. */
export function OptionRow({ name, label, options, value, onSelect }) {
  if (options.length > MAX_SEGMENT_COUNT) {
    return (
      <label className="panel-row">
        {label}
        <select value={value} onChange={({ target }) => onSelect(target.value)}>
          {options.map(([optionValue, optionLabel]) => (
            <option key={optionLabel} value={optionValue}>
              {optionLabel}
            </option>
          ))}
        </select>
      </label>
    );
  }

  return (
    <div className="panel-row">
      {label}
      <div className="panel-segments" role="radiogroup" aria-label={label}>
        {options.map(([optionValue, optionLabel]) => (
          <label key={optionLabel}>
            <input
              type="radio"
              name={name}
              checked={optionValue === value}
              onChange={() => onSelect(optionValue)}
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  );
}
