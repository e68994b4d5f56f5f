import * as z from 'zod';
import { id, typedText } from './common';

const campusStatus = z.enum(['active', 'inactive']);

export const campusSchema = z.object({
  id,
  name: z.string(),
  status: campusStatus,
  semesterEndDate: z.iso.date(),
  termName: z.string(),
  timeZone: z.string(),
  meetupSpots: z.array(z.string()),
  areas: z.array(z.string()),
});
export type Campus = z.infer<typeof campusSchema>;

function pastedList(
  separator: RegExp,
  clean: (entry: string) => string,
): z.ZodType<string[], string | string[]> {
  return z.union([z.string(), z.array(z.string())]).transform((pasted) => {
    const entries = [pasted].flat().flatMap((text) => text.split(separator));
    return [...new Set(entries.map(clean).filter(Boolean))];
  });
}

function bareDomain(entry: string): string {
  return entry.toLowerCase().replace(/^.*@|^https?:\/\/(www\.)?|^\*?\.|[./]+$/g, '');
}

function canonicalTimeZone(name: string, context: z.RefinementCtx): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    context.addIssue(`"${name}" is not a time zone. Use a name like America/Chicago.`);
    return z.NEVER;
  }
}

const domain = z
  .string()
  .regex(z.regexes.domain, { error: (issue) => `"${String(issue.input)}" is not a domain.` });

export const campusFormSchema = z.object({
  name: typedText('Name', 2, 120),
  emailDomains: pastedList(/[\s,;]+/, bareDomain).pipe(
    z.array(domain).min(1, 'Add at least one email domain.').max(50, 'A campus can have at most 50 domains.'),
  ),
  status: campusStatus,
  termName: typedText('Term name', 2, 40),
  semesterEndDate: z.string().trim().pipe(z.iso.date('Give the last day of term as YYYY-MM-DD.')),
  nextTermName: typedText("The next term's name", 0, 40).optional(),
  nextTermEndDate: z
    .string()
    .trim()
    .pipe(z.union([z.literal(''), z.iso.date()], 'Give its last day as YYYY-MM-DD.'))
    .optional(),
  timeZone: typedText('Time zone', 1, 64).transform(canonicalTimeZone),
  meetupSpots: pastedList(/\n/, (spot) => spot.trim()).pipe(
    z.array(typedText('A meet-up spot', 2, 80)).max(20, 'A campus can have at most 20 meet-up spots.'),
  ),
  areas: pastedList(/\n/, (area) => area.trim())
    .pipe(z.array(typedText('An area', 2, 80)).max(20, 'A campus can have at most 20 areas.'))
    .optional(),
});
export type CampusForm = z.output<typeof campusFormSchema>;

/** The domains that could own an address, longest first: `a.state.edu`, then `state.edu`. */
export function domainsOf(email: string): string[] {
  const labels = email.slice(email.lastIndexOf('@') + 1).split('.');
  return labels.slice(0, -1).map((_, start) => labels.slice(start).join('.'));
}
