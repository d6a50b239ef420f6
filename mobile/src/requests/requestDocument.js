import { describeQuantity, describeStatus, describeType, listRequestFields } from './requestText';
import { listTimelineEntries } from './requestTimeline';

function buildItemSection({ items, amountCents, currency }, { t, formatMoney }) {
  const itemRows = items.map((item) => [
    t(`expenses.categories.${item.category}`),
    item.description,
    formatMoney(item.amountCents, currency),
  ]);
  return {
    heading: t('expenses.items'),
    table: {
      headers: [t('expenses.category'), t('expenses.description'), t('expenses.amount')],
      rows: [...itemRows, [t('expenses.total'), '', formatMoney(amountCents, currency)]],
      numericColumns: [2],
    },
  };
}

/** Returns the argument of printDocument for one submitted request. */
export function buildRequestDocument(request, enterpriseName, screenFormat) {
  // A printout is kept for years, so every date has its year.
  const format = { ...screenFormat, impliedYear: null };
  const { t } = format;
  const fields = [
    [t('requests.requester'), request.requesterName],
    [t('requests.status'), describeStatus(request, format).label],
    ...listRequestFields(request, format),
    [t('files.attachments'), request.files.map((file) => file.name).join('\n')],
    [t('requests.reference'), request.id],
  ];
  const timelineFields = listTimelineEntries(request, format).map(({ title, caption, text }) => [
    title,
    [caption, text].filter(Boolean).join('\n'),
  ]);
  return {
    title: `${describeType(request, format)} · ${describeQuantity(request, format)}`,
    subtitle: enterpriseName,
    sections: [
      { fields: fields.filter(([, value]) => value) },
      ...(request.items ? [buildItemSection(request, format)] : []),
      { heading: t('requests.timeline'), fields: timelineFields },
    ],
  };
}
