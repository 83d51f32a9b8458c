import type { ColorToken, Tone } from '@/lib/theme/tokens';

export type { Tone };

/** What text and icons can be coloured with. A tone means its readable ink. */
export type Ink = Tone | 'heading' | 'body' | 'muted' | 'on-fill' | 'star';

// Tailwind finds classes by reading the source, so each is written out whole.
export const toneClasses: Record<Tone, Record<'fill' | 'wash' | 'border', string>> = {
  primary: { fill: 'bg-primary', wash: 'bg-primary-wash', border: 'border-control' },
  danger: { fill: 'bg-danger', wash: 'bg-danger-wash', border: 'border-danger-ink' },
  success: { fill: 'bg-success', wash: 'bg-success-wash', border: 'border-success-ink' },
  warning: { fill: 'bg-warning', wash: 'bg-warning-wash', border: 'border-warning-ink' },
  info: { fill: 'bg-info', wash: 'bg-info-wash', border: 'border-info-ink' },
};

export const inks: Record<Ink, { token: ColorToken; className: string }> = {
  heading: { token: 'heading', className: 'text-heading' },
  body: { token: 'body', className: 'text-body' },
  muted: { token: 'muted', className: 'text-muted' },
  'on-fill': { token: 'on-fill', className: 'text-on-fill' },
  star: { token: 'star', className: 'text-star' },
  primary: { token: 'primary-ink', className: 'text-primary-ink' },
  danger: { token: 'danger-ink', className: 'text-danger-ink' },
  success: { token: 'success-ink', className: 'text-success-ink' },
  warning: { token: 'warning-ink', className: 'text-warning-ink' },
  info: { token: 'info-ink', className: 'text-info-ink' },
};
