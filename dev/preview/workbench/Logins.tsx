import {useState} from 'react';

import type {PhoneHandle} from './Phone';
import {submitSignInForm} from './phoneScreen';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../campus/logins';

interface LoginsProps {
  phones: PhoneHandle[];
}

export const Logins = ({phones}: LoginsProps) => {
  const [notice, setNotice] = useState('');

  const signIn = ({side, iframeRef}: PhoneHandle, email: string) => {
    const isSubmitted = submitSignInForm(iframeRef.current, email);
    setNotice(isSubmitted ? '' : `${side} phone: go to Sign-in first.`);
  };

  return (
    <section className="logins">
      <header>
        <h2>Demo logins</h2>
        <p>
          Password <code>{DEMO_PASSWORD}</code>
        </p>
      </header>
      <ul>
        {Object.values(DEMO_LOGINS).map(({email, fullName, description}) => (
          <li key={email}>
            <h3>{fullName}</h3>
            {phones.map(phone => (
              <button
                key={phone.side}
                aria-label={`${phone.side} phone: sign in as ${fullName}`}
                onClick={() => signIn(phone, email)}>
                {phone.side}
              </button>
            ))}
            <p>{description}</p>
            <code>{email}</code>
          </li>
        ))}
      </ul>
      <p role="status">{notice}</p>
    </section>
  );
};
