import { formatLabLimits, formatLabResult } from '@portal/contract/clinician-lab-text';
import type { LabStatus } from '@portal/contract/lab-results';
import type { SharedLabReport, SharedLabValue } from '@portal/contract/sharing';
import type { ReactNode } from 'react';
import { DocumentLink } from './document-link.tsx';
import { formatDate } from './formatters.ts';
import { sharingMessages } from './sharing-messages.ts';

function ValueRow({
  labValue,
  reportStatus,
}: {
  labValue: SharedLabValue;
  reportStatus: LabStatus;
}): ReactNode {
  const { name, status, flag, rangeText, note } = labValue;

  return (
    <tbody>
      <tr>
        <th scope="row">{name}</th>
        <td>
          {formatLabResult(labValue) ?? sharingMessages.noResult}
          {flag && flag !== 'normal' && (
            <p className="flag" data-flag={flag}>
              {sharingMessages.labFlags[flag]}
            </p>
          )}
          {status !== reportStatus && (
            <p className="secondary">{sharingMessages.labStatuses[status]}</p>
          )}
        </td>
        <td className="secondary">
          {formatLabLimits(labValue)}
          {rangeText && <p>{rangeText}</p>}
        </td>
      </tr>
      {note && (
        <tr>
          <td colSpan={3} className="secondary">
            {note}
          </td>
        </tr>
      )}
    </tbody>
  );
}

export function LabReportTable({ report }: { report: SharedLabReport }): ReactNode {
  const { name, status, effectiveAt, values, conclusion, narrative, attachments } = report;

  return (
    <div className="shared-item lab-report">
      <h3>{name}</h3>
      <p className="secondary">{`${formatDate(effectiveAt)} · ${sharingMessages.labStatuses[status]}`}</p>
      {report.isIncomplete && <p className="flag">{sharingMessages.incompleteReport}</p>}
      {values.length > 0 && (
        <table aria-label={name}>
          <thead>
            <tr>
              {Object.values(sharingMessages.labColumns).map((column) => (
                <th key={column} scope="col">
                  {column}
                </th>
              ))}
            </tr>
          </thead>
          {values.map((labValue) => (
            <ValueRow key={labValue.id} labValue={labValue} reportStatus={status} />
          ))}
        </table>
      )}
      {conclusion && <p>{conclusion}</p>}
      {narrative && <p>{narrative}</p>}
      {attachments.map((document) => (
        <DocumentLink key={document.id} document={document} />
      ))}
    </div>
  );
}
