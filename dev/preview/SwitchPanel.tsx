import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DEFAULT_POSITION, SWITCHES, switches } from './switches';

export function SwitchPanel(): ReactElement {
  const values = useStore(switches);

  return (
    <form className="switches" onSubmit={(event) => event.preventDefault()}>
      {Object.entries(SWITCHES).map(([name, options]) => (
        <label key={name}>
          {name}
          <select
            name={name}
            value={values[name] ?? options[0]}
            onChange={({ target }) => switches.setState({ [name]: target.value })}
          >
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        position
        <input
          name="position"
          value={values.position ?? DEFAULT_POSITION}
          onChange={({ target }) => switches.setState({ position: target.value })}
        />
      </label>
    </form>
  );
}
