import { useState, useSyncExternalStore } from 'react';

import { formatPhone } from '@/format/phone';

import { apiUrl } from '../apiUrl';
import { createDevSetting, type DevSetting } from '../devSetting';
import * as settings from '../settings.registry';
import { useIncomingSms, useTestLogins } from './devServer';

const panelSetting = createDevSetting('panel', 'Dev panel', ['visible', 'hidden']);

/** A tab at the window's edge that opens the test logins and the controls of the stand-ins. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  const visibility = useSyncExternalStore(panelSetting.subscribe, panelSetting.getValue);
  const { sms, dismissSms } = useIncomingSms();

  if (visibility === 'hidden') return null;
  return (
    <>
      {sms && (
        <button className="dev-sms" onClick={dismissSms}>
          SMS to {formatPhone(sms.phone)}: <code>{sms.code}</code>
        </button>
      )}
      <aside className="dev-panel">
        {isOpen && (
          <section>
            <h2>Test logins</h2>
            <TestLogins />
            <h2>Stand-ins</h2>
            {Object.values(settings).map((setting) => (
              <SettingControl key={setting.label} setting={setting} />
            ))}
          </section>
        )}
        <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
          DEV
        </button>
      </aside>
    </>
  );
}

function TestLogins() {
  const logins = useTestLogins();
  if (!logins) return <p>The dev server at {apiUrl} does not answer.</p>;
  return logins.map(({ phone, name, role }) => (
    <p key={phone}>
      {name}, {role} <code>{formatPhone(phone)}</code>
    </p>
  ));
}

function SettingControl({ setting }: { readonly setting: DevSetting }) {
  const selectedValue = useSyncExternalStore(setting.subscribe, setting.getValue);
  return (
    <label>
      {setting.label}
      <select value={selectedValue} onChange={(event) => setting.setValue(event.target.value)}>
        {setting.values.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
