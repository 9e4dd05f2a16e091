import moment from 'moment';
import {html} from '../reports/html';
import {renderDocument, renderNote, renderSection, renderTable} from '../reports/reportParts';
import {joinDetails} from '../text/formatting';
import {listJoinedCases} from './logRecords';
import {listRoleCells, renderActivityCounts, renderCaseCountSections, ROLE_COLUMNS} from './logSections';
import {PAGED_LIST_STYLE} from './pagedList';
import {formatLongDate, formatLongPeriod} from './periods';
import {renderActivityList, renderCaseList} from './recordLists';
import {describeInvalidity, SIGNATURE_STATEMENT, SIGNATURE_STATUS_LABELS} from './signatureStatus';

const SIGNATURE_STYLE = html`<style>
  .panel {
    padding: 12pt 14pt;
    border-radius: 8pt;
    background: #f3f7f7;
  }
  .panel p {
    margin: 0 0 6pt;
  }
  .panel a {
    color: #0b7575;
    font-weight: 600;
  }
  .signer {
    font-size: 14pt;
    font-weight: 700;
  }
</style>`;

function renderSignature(signedLog) {
  const invalidity = describeInvalidity(signedLog);
  const signedTime = moment.utc(signedLog.signedAt).format('YYYY-MM-DD HH:mm [UTC]');
  return html`<div class="panel">
    ${invalidity && html`<p class="behind">${invalidity} It no longer stands.</p>`}
    <p>${SIGNATURE_STATEMENT}</p>
    <div class="signer">${signedLog.signerName}</div>
    <div class="detail">
      Program director · Signed electronically on ${formatLongDate(signedLog.signedDate)} (${signedTime})
    </div>
  </div>`;
}

function renderVerification({verificationUrl, programName}) {
  if (!verificationUrl) {
    return renderNote(`This copy has no verification link. Ask the fellow for one, or contact ${programName}.`);
  }
  return html`<div class="panel">
    <p>Open this link to check the totals above, and that the signature still stands. It needs no account.</p>
    <a href="${verificationUrl}">${verificationUrl}</a>
  </div>`;
}

/**
 * Returns the HTML of a signed log. Its totals are the stored ones, which the verification link also shows.
 *
 * @param {import('../../api/types').Schemas['SignedLogDocument']} signedDocument
 */
export function buildSignedDocument({signedLog, records}) {
  const cases = listJoinedCases(records);
  const totals = renderTable({
    columns: [{label: 'Cases'}, ...ROLE_COLUMNS],
    rows: signedLog.totals.map((total) => [total.label, ...listRoleCells(total)]),
  });
  const period = formatLongPeriod(signedLog);
  return renderDocument({
    kind: 'Signed case log',
    title: signedLog.fellowName,
    period: joinDetails(period, signedLog.status !== 'valid' && SIGNATURE_STATUS_LABELS[signedLog.status]),
    details: [
      ['Program', signedLog.programName],
      ['Period', period],
      ['Status', SIGNATURE_STATUS_LABELS[signedLog.status]],
    ],
    sections: [
      SIGNATURE_STYLE,
      PAGED_LIST_STYLE,
      renderSection('Signed totals', [
        totals,
        renderNote('A combined operation counts once in each row that applies.'),
      ]),
      renderSection('Signature', renderSignature(signedLog)),
      renderSection('Verification', renderVerification(signedLog)),
      renderCaseCountSections(cases),
      renderSection('Activities', [renderActivityCounts(records.activities), renderNote('Activities are not cases.')]),
      renderActivityList(
        'Activities with a title or venue',
        records.activities.filter(({title, venue}) => title || venue),
      ),
      renderCaseList(cases),
    ],
  });
}
