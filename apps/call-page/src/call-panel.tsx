import {
  getCallWindowState,
  JOIN_LEAD_MINUTES,
  type CallDetails,
} from '@portal/contract/video-calls';
import type { CallState } from '@portal/video-call/call-state';
import type { ReactNode } from 'react';
import { messages } from './messages.ts';
import type { ClinicianCall } from './use-clinician-call.ts';
import { VideoFeed } from './video-feed.tsx';

function JoinPrompt({ details, call }: { details: CallDetails; call: ClinicianCall }): ReactNode {
  const isEarly = getCallWindowState(details, new Date()) === 'early';

  return (
    <div className="prompt">
      <p>{isEarly ? messages.describeEarlyJoin(JOIN_LEAD_MINUTES) : messages.joinHint}</p>
      <button className="primary" disabled={isEarly} onClick={call.joinCall}>
        {messages.join}
      </button>
    </div>
  );
}

function CallInProgress({
  state,
  call,
}: {
  state: CallState<MediaStream>;
  call: ClinicianCall;
}): ReactNode {
  const { status, localStream, remoteStream, remoteSettings } = state;
  const { isMuted, isCameraOff } = call.settings;

  return (
    <>
      <p role="status" className="banner" data-status={status}>
        {messages.statuses[status]}
      </p>
      <div className="feeds">
        {remoteStream && <VideoFeed stream={remoteStream} label={messages.patientVideo} />}
        {localStream && !isCameraOff && (
          <VideoFeed stream={localStream} label={messages.ownVideo} isLocal />
        )}
        <div className="remote-settings" aria-live="polite">
          {remoteStream && remoteSettings.isMuted && <p>{messages.patientMuted}</p>}
          {remoteStream && remoteSettings.isCameraOff && <p>{messages.patientCameraOff}</p>}
        </div>
      </div>
      <div className="controls">
        <button
          data-off={isMuted}
          onClick={() => call.applySettings({ isMuted: !isMuted, isCameraOff })}
        >
          {isMuted ? messages.unmute : messages.mute}
        </button>
        <button
          data-off={isCameraOff}
          onClick={() => call.applySettings({ isMuted, isCameraOff: !isCameraOff })}
        >
          {isCameraOff ? messages.turnCameraOn : messages.turnCameraOff}
        </button>
        <button className="destructive" onClick={call.leaveCall}>
          {messages.end}
        </button>
      </div>
    </>
  );
}

export function CallPanel({
  call,
  details,
}: {
  call: ClinicianCall;
  details: CallDetails;
}): ReactNode {
  const { state } = call;

  return (
    <section className="call" aria-label={messages.title}>
      {!state && <JoinPrompt details={details} call={call} />}
      {state && !state.failure && <CallInProgress state={state} call={call} />}
      {state?.failure && (
        <div className="prompt" role="alert">
          <h2>{state.hasBeenConnected ? messages.disconnected : messages.couldNotStart}</h2>
          <p>{messages.failures[state.failure]}</p>
          <button className="primary" onClick={call.joinCall}>
            {messages.retry}
          </button>
        </div>
      )}
    </section>
  );
}
