import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SWITCHES, switches } from './switches';

export function SwitchPanel(): ReactElement {
  const values = useStore(switches);

  return (
    <form className="switches">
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
    </form>
  );
}
