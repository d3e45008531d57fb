import type { Language } from '@portal/contract/fields';
import type { HomeCareRequest } from '@portal/contract/home-care';
import { HOME_CARE_TYPE_NAMES } from '@portal/contract/home-care-type-names';
import { formatMoney, sumPrices } from '@portal/contract/money';
import { isCollectedPayment, type Payment } from '@portal/contract/payments';
import type { Content, TableCell } from 'pdfmake/interfaces.js';
import { requireRecord } from '../../../http/require-record.ts';
import { DIVIDED_TABLE_LAYOUT, type PdfDefinition } from '../../../pdf/pdf-definition.ts';
import { formatDate, formatDateTime } from '../../../time/hospital-time.ts';
import { CONFIRMATION_MESSAGES } from './confirmation-messages.ts';

// With `*` in place of a width, pdfmake widens a column for a long word, beyond the page.
const DETAIL_COLUMN_POINTS = [110, 377];
const AMOUNT_COLUMN_POINTS = [372, 115];

interface ConfirmationContext {
  language: Language;
  patientName: string;
  today: string;
}

interface AmountLine {
  name: string;
  details: string[];
  price: number;
  /** The default is the table's. A payment from before a corrected quote can have another. */
  currency?: string;
}

function buildDetailTable(
  request: HomeCareRequest,
  { language, patientName, today }: ConfirmationContext,
): Content {
  const messages = CONFIRMATION_MESSAGES[language];
  const rows: [label: string, value: string][] = [
    [messages.patient, patientName],
    [messages.service, HOME_CARE_TYPE_NAMES[language][request.type]],
    [messages.address, request.address],
    [messages.requestId, request.id],
    [messages.issuedOn, formatDate(today, language)],
  ];
  const body = rows.map(([label, value]) => [{ text: label, style: 'caption' }, value]);

  return { layout: DIVIDED_TABLE_LAYOUT, table: { widths: DETAIL_COLUMN_POINTS, body } };
}

/** Returns the charge of `payment`, followed by its refund when it has one. */
function listPaymentLines(payment: Payment, language: Language): AmountLine[] {
  const messages = CONFIRMATION_MESSAGES[language];

  function listDetails(occurredAt: string | null, reference: string | null): string[] {
    return [
      ...(occurredAt ? [formatDateTime(occurredAt, language)] : []),
      ...(reference ? [`${messages.reference}: ${reference}`] : []),
    ];
  }

  const charge = {
    name: messages[payment.method],
    details: listDetails(payment.attemptedAt, payment.reference),
    price: payment.amount,
    currency: payment.currency,
  };
  if (payment.status !== 'refunded' && !payment.isRefundDue) return [charge];

  const refund = {
    name: payment.isRefundDue ? messages.refundDue : messages.refund,
    details: listDetails(payment.refundedAt, payment.refundReference),
    price: -payment.amount,
    currency: payment.currency,
  };
  return [charge, refund];
}

function buildAmountTable(
  lines: AmountLine[],
  totalLabel: string,
  tableCurrency: string,
  language: Language,
): Content {
  const rows = lines.map(({ name, details, price, currency = tableCurrency }): TableCell[] => [
    { stack: [name, { stack: details, style: 'caption' }] },
    { text: formatMoney(price, currency, language), alignment: 'right' },
  ]);
  const totalRow: TableCell[] = [
    { text: totalLabel, bold: true },
    {
      text: formatMoney(sumPrices(lines), tableCurrency, language),
      bold: true,
      alignment: 'right',
    },
  ];

  return {
    layout: DIVIDED_TABLE_LAYOUT,
    table: { widths: AMOUNT_COLUMN_POINTS, body: [...rows, totalRow] },
  };
}

/** Throws `not_found` when no money has been taken for `request`. */
export function buildPaymentConfirmation(
  request: HomeCareRequest,
  context: ConfirmationContext,
): PdfDefinition {
  const { language } = context;
  const messages = CONFIRMATION_MESSAGES[language];

  const payments = request.payments.filter(isCollectedPayment);
  const firstPayment = requireRecord(payments[0], `A collected payment of requestId=${request.id}`);
  const currency = request.currency ?? firstPayment.currency;

  const itemLines = request.items.map(({ name, tests, price }) => ({
    name,
    details: tests.map((test) => test.name),
    price,
  }));
  const paymentLines = payments.flatMap((payment) => listPaymentLines(payment, language));

  return {
    language,
    title: messages.title,
    footerText: messages.disclaimer,
    content: [
      buildDetailTable(request, context),
      { text: messages.items, style: 'heading' },
      buildAmountTable(itemLines, messages.total, currency, language),
      { text: messages.payments, style: 'heading' },
      buildAmountTable(paymentLines, messages.netAmount, currency, language),
    ],
  };
}
