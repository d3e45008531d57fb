import { normalizeSearchText } from '@portal/contract/search-text';
import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { IconComponent } from '../../ui/icon';
import type { Tint } from '../../ui/theme';

interface TopicAppearance {
  icon: IconComponent;
  tone: Tint;
}

const DEFAULT_APPEARANCE: TopicAppearance = { icon: BookOpen, tone: 'info' };

// A topic is the hospital's free text, so common ones are recognized by an English or Turkish word.
const APPEARANCE_RULES: [pattern: RegExp, appearance: TopicAppearance][] = [
  [/\b(heart|cardi|kalp)/, { icon: HeartPulse, tone: 'danger' }],
  [/\b(nutrition|diet|food|beslenme|diyet)/, { icon: Apple, tone: 'success' }],
  [/\b(exercise|fitness|egzersiz|spor)/, { icon: Footprints, tone: 'warning' }],
  [/\b(wellbeing|sleep|mental|iyi yasam|uyku|ruh)/, { icon: Moon, tone: 'purple' }],
  [/\b(child|pregnan|cocuk|gebe)/, { icon: Baby, tone: 'info' }],
  [/\b(prevent|vaccin|korunma|asi\b)/, { icon: ShieldCheck, tone: 'teal' }],
];

export function getTopicAppearance(topic: string): TopicAppearance {
  const searchText = normalizeSearchText(topic);
  return APPEARANCE_RULES.find(([pattern]) => pattern.test(searchText))?.[1] ?? DEFAULT_APPEARANCE;
}
