import { Hl7Context, Hl7Segment } from '@medplum/core';
import { createHl7Error, type FieldLocation } from '../hl7-error.ts';
import { decodeBytes } from './character-sets.ts';
import { decodeEscapes } from './escapes.ts';
import type { Header } from './header.ts';

/** A field with this value deletes the stored one. An empty field keeps it. */
const NULL_VALUE = '""';

type Encoding = Pick<Header, 'delimiters' | 'legacyEncoding'>;

/** One repetition of a field. Every number counts from 1, and a missing or null part reads as ''. */
export class Field {
  readonly location: FieldLocation;
  readonly #components: string[];
  readonly #encoding: Encoding;

  constructor(components: string[], location: FieldLocation, encoding: Encoding) {
    this.location = location;
    this.#components = components;
    this.#encoding = encoding;
  }

  isNull(componentNumber = 1): boolean {
    return this.#components[componentNumber - 1] === NULL_VALUE;
  }

  /** The untrimmed value of a text field, where senders often leave `^` and `&` unescaped. */
  getText(): string {
    return this.#decodeText(this.#components.join(this.#encoding.delimiters.component));
  }

  getComponent(componentNumber: number): string {
    return this.#decodeText(this.#components[componentNumber - 1]).trim();
  }

  /** Returns a coded value in upper case. */
  getCode(componentNumber = 1): string {
    return this.getComponent(componentNumber).toUpperCase();
  }

  getSubcomponent(componentNumber: number, subcomponentNumber: number): string {
    const component = this.#components[componentNumber - 1] ?? '';
    const subcomponents = component.split(this.#encoding.delimiters.subcomponent);

    return this.#decodeText(subcomponents[subcomponentNumber - 1]).trim();
  }

  listComponents(): string[] {
    return this.#components.map((component) => this.#decodeText(component).trim());
  }

  #decodeText(rawText = ''): string {
    if (rawText === NULL_VALUE) return '';

    return decodeEscapes(rawText, this.#encoding.delimiters, (bytes) => {
      const text = decodeBytes(bytes, this.#encoding.legacyEncoding);
      if (text !== undefined && !text.includes('\0')) return text;

      const message = `The hexadecimal escape ${bytes.toString('hex')} is not text in the character set of MSH-18`;
      throw createHl7Error('invalidValue', this.location, message);
    });
  }
}

export class Segment {
  readonly name: string;
  readonly location: FieldLocation;
  readonly #segment: Hl7Segment;
  readonly #encoding: Encoding;

  constructor(text: string, location: FieldLocation, encoding: Encoding) {
    const { field, component, repetition, escape, subcomponent } = encoding.delimiters;
    const context = new Hl7Context('\r', field, component, repetition, escape, subcomponent);

    this.name = location.segmentName;
    this.location = location;
    this.#segment = Hl7Segment.parse(text, context);
    this.#encoding = encoding;
  }

  /** Returns the first repetition. */
  getField(fieldNumber: number): Field {
    return this.#createField(fieldNumber, this.#splitField(fieldNumber)[0]);
  }

  listRepetitions(fieldNumber: number): Field[] {
    return this.#splitField(fieldNumber).map((components) =>
      this.#createField(fieldNumber, components),
    );
  }

  #splitField(fieldNumber: number): string[][] {
    // Despite its type, getField returns undefined beyond the segment's last field.
    return this.#segment.getField(fieldNumber)?.components ?? [];
  }

  #createField(fieldNumber: number, components: string[] = []): Field {
    return new Field(components, { ...this.location, fieldNumber }, this.#encoding);
  }
}
