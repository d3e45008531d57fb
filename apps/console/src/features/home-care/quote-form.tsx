import { ActionIcon, Box, Button, Group, Stack, Text } from '@mantine/core';
import { decimalAmountSchema } from '@portal/contract/fields';
import type { HomeCareQuote, HomeCareRequest } from '@portal/contract/home-care';
import {
  preparationSchema,
  pricedItemSchema,
  type CatalogueItem,
} from '@portal/contract/home-care-catalogue';
import { canCorrectQuote } from '@portal/contract/home-care-status';
import {
  convertToDecimalAmount,
  convertToMinorUnits,
  currencySchema,
  parseAmount,
  sumPrices,
} from '@portal/contract/money';
import { routes } from '@portal/contract/route-table';
import { Plus, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { FormProvider, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { homeCareMessages } from '../../i18n/messages/home-care.ts';
import { quoteMessages } from '../../i18n/messages/quote.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionDialog } from '../../ui/forms/action-dialog.tsx';
import { LeaveConfirmation } from '../../ui/forms/leave-confirmation.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { Panel } from '../../ui/panel.tsx';
import type { RequestProps } from './request-props.ts';
import { TestPicker } from './test-picker.tsx';

const PRICE_WIDTH = 130;

const typedPriceSchema = z.string().transform(parseAmount).pipe(decimalAmountSchema);

/** A price that is still incomplete counts as 0. */
function computeTotal(items: HomeCareQuote['items']): number {
  return sumPrices(
    items.map(({ price }) => ({
      price: convertToMinorUnits(typedPriceSchema.safeParse(price).data ?? '0'),
    })),
  );
}

function convertToQuote({ items, currency, quotedPreparation }: HomeCareRequest): HomeCareQuote {
  return {
    currency: currency ?? '',
    preparation: quotedPreparation,
    items: items.map(({ code, name, description, price }) => ({
      code: code ?? undefined,
      name,
      description,
      price: convertToDecimalAmount(price),
    })),
  };
}

function sendQuote(request: HomeCareRequest, { items, ...quote }: HomeCareQuote): Promise<unknown> {
  const route = canCorrectQuote(request)
    ? routes.correctHomeCareQuote
    : routes.quoteHomeCareRequest;

  return api.callRoute(route, {
    params: { requestId: request.id },
    body: {
      ...quote,
      items: items.map((item) => ({ ...item, price: typedPriceSchema.parse(item.price) })),
    },
  });
}

interface QuoteRowProps {
  index: number;
  /** Its code decides the preparation and what the laboratory runs, so its name must stay. */
  isCatalogueTest: boolean;
  onRemove: () => void;
}

function QuoteRow({ index, isCatalogueTest, onRemove }: QuoteRowProps): ReactNode {
  const messages = useMessages(quoteMessages);
  const { item, price } = useMessages(homeCareMessages);

  return (
    <Group gap="xs" align="flex-start" wrap="nowrap">
      <Box flex={1}>
        <TextField
          name={`items.${index}.name`}
          label={messages.itemName(index + 1)}
          placeholder={item}
          schema={pricedItemSchema.shape.name}
          readOnly={isCatalogueTest}
          isLabelHidden
        />
      </Box>
      <Box w={PRICE_WIDTH}>
        <TextField
          name={`items.${index}.price`}
          label={messages.itemPrice(index + 1)}
          placeholder={price}
          schema={typedPriceSchema}
          invalidText={messages.invalidPrice}
          inputMode="decimal"
          isLabelHidden
        />
      </Box>
      <ActionIcon
        variant="subtle"
        color="red"
        size="input-sm"
        aria-label={messages.removeItem(index + 1)}
        onClick={onRemove}
      >
        <Trash2 size={16} />
      </ActionIcon>
    </Group>
  );
}

export function QuoteForm({ request, onClose }: RequestProps & { onClose: () => void }): ReactNode {
  const messages = useMessages(quoteMessages);
  const totalLabel = useMessages(homeCareMessages).total;
  const { formatMoney } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);

  const form = useForm<HomeCareQuote>({ defaultValues: convertToQuote(request) });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const [items, typedCurrency] = useWatch({ control: form.control, name: ['items', 'currency'] });
  const submitForm = form.handleSubmit(() => setIsConfirming(true));

  const isCorrection = canCorrectQuote(request);
  const actionMessages = isCorrection ? messages.correction : messages.sending;
  const hasItems = items.length > 0;
  const currency = currencySchema.safeParse(typedCurrency).data;
  const totalText = currency && `${totalLabel}: ${formatMoney(computeTotal(items), currency)}`;

  const canAddTest = (test: CatalogueItem): boolean =>
    items.every(({ code }) => code !== test.code) && (!currency || test.currency === currency);

  const addTest = ({ code, name, description, ...test }: CatalogueItem): void => {
    form.setValue('currency', test.currency, { shouldValidate: true });
    append(
      { code, name, description, price: convertToDecimalAmount(test.price) },
      { shouldFocus: false },
    );
  };

  return (
    <Panel title={messages.title} actions={<Text fw={700}>{totalText}</Text>}>
      <Box px="md" pt="sm">
        <TestPicker canPick={canAddTest} onPick={addTest} />
      </Box>

      <FormProvider {...form}>
        <form noValidate onSubmit={(event) => void submitForm(event)}>
          <Stack gap="xs" p="md">
            {fields.map(({ id, code }, index) => (
              <QuoteRow
                key={id}
                index={index}
                isCatalogueTest={code !== undefined}
                onRemove={() => remove(index)}
              />
            ))}
            <Button
              variant="subtle"
              size="compact-sm"
              w="fit-content"
              leftSection={<Plus size={16} />}
              onClick={() => append({ name: '', price: '' })}
            >
              {messages.addItem}
            </Button>

            <TextField
              name="preparation"
              label={messages.preparation}
              description={messages.preparationHint}
              schema={preparationSchema}
            />

            <Group gap="xs" align="flex-end">
              <Box w={PRICE_WIDTH} mr="auto">
                <TextField
                  name="currency"
                  label={messages.currency}
                  schema={currencySchema}
                  invalidText={messages.invalidCurrency}
                />
              </Box>
              {isCorrection && (
                <Button variant="default" onClick={onClose}>
                  {messages.keep}
                </Button>
              )}
              <Button type="submit" disabled={!hasItems}>
                {actionMessages.label}
              </Button>
            </Group>
          </Stack>
        </form>
      </FormProvider>

      <ActionDialog
        messages={actionMessages}
        subject={`${request.patient.name} · ${totalText}`}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => sendQuote(request, form.getValues()).then(onClose)}
      />
      {hasItems && <LeaveConfirmation />}
    </Panel>
  );
}
