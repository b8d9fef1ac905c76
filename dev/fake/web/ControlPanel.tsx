import { REQUEST_TIMEOUT_MS } from '@nightpin/core';
import { type ReactElement, useEffect, useState } from 'react';
import type { OutboxMessage } from '../../outbox/outbox';
import { SAMPLE_MEMBER, SAMPLE_MODERATOR } from '../../world/community/members';
import type { FakeBackend } from '../fakeBackend';
import { type ModeOption, ModeSelect } from './ModeSelect';
import './controlPanel.css';

const NETWORK_OPTIONS: ModeOption[] = [
  ['Online', { isOffline: false }],
  ['Offline', { isOffline: true }],
];

const DELAY_OPTIONS: ModeOption[] = [
  ['None', { delayMs: 0 }],
  ['0.5 s', { delayMs: 500 }],
  ['3 s', { delayMs: 3_000 }],
  ['Timeout', { delayMs: REQUEST_TIMEOUT_MS }],
];

const ERROR_OPTIONS: ModeOption[] = [
  ['None', { error: null }],
  ['401', { error: { code: 'unauthorized', message: 'Please sign in to continue.' } }],
  ['403', { error: { code: 'forbidden', message: 'You are not allowed to do this.' } }],
  ['422', { error: { code: 'invalid_input', message: 'Please check what you entered.' } }],
  ['500', { error: { code: 'internal', message: 'Something went wrong. Please try again.' } }],
  [
    'Routing only',
    {
      error: {
        code: 'route_engine_failure',
        message: 'Please try again later.',
        callNames: ['getRoute'],
      },
    },
  ],
];

export function ControlPanel({ backend }: { backend: FakeBackend }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [latestMessage, setLatestMessage] = useState<OutboxMessage | null>(null);

  useEffect(
    () =>
      backend.outbox.subscribe(message => {
        setLatestMessage(message);
        setIsOpen(true);
      }),
    [backend],
  );

  return (
    <div className="control-panel">
      <button type="button" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Fake API
      </button>
      <div hidden={!isOpen}>
        <ModeSelect label="Network" options={NETWORK_OPTIONS} onSelect={backend.setModes} />
        <ModeSelect label="Delay" options={DELAY_OPTIONS} onSelect={backend.setModes} />
        <ModeSelect label="Error" options={ERROR_OPTIONS} onSelect={backend.setModes} />
        {latestMessage ? (
          <p>
            Code for {latestMessage.to}: <output>{latestMessage.code}</output>
          </p>
        ) : (
          <p>
            Sign in as {SAMPLE_MEMBER.address} or {SAMPLE_MODERATOR.address}.
          </p>
        )}
      </div>
    </div>
  );
}
