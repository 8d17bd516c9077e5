import {createRef} from 'react';

import {Logins} from './Logins';
import {Phone, type PhoneHandle} from './Phone';
import {ScaleToFit} from './ScaleToFit';
import markUrl from '../../../assets/mark.svg';
import {demoCampusConfig} from '../../campus/config';

import './workbench.css';

const leftPhone: PhoneHandle = {side: 'Left', iframeRef: createRef()};
const rightPhone: PhoneHandle = {side: 'Right', iframeRef: createRef()};

export const Page = () => (
  <>
    <aside>
      <header className="brand">
        <img src={markUrl} alt="" />
        <h1>Lanyard</h1>
        <p>{demoCampusConfig.name}, a demo campus</p>
      </header>
      <ol className="steps">
        <li>Sign in a student on the left and open the ID tab.</li>
        <li>Sign in an officer on the right and tap Scan.</li>
        <li>Pick a gate. Each camera sees the other phone.</li>
      </ol>
      <Logins phones={[leftPhone, rightPhone]} />
    </aside>
    <ScaleToFit>
      <div className="phones">
        <Phone phone={leftPhone} otherPhone={rightPhone} />
        <Phone phone={rightPhone} otherPhone={leftPhone} />
      </div>
    </ScaleToFit>
  </>
);
