import type { CodePurpose } from '../platform/generated/client';
import type { Mail } from '../platform/mailer';

export const CODE_MINUTES = 10;

const USE: Record<CodePurpose, string> = {
  sign_in: 'sign in to Campus Market',
  paypal: 'have your Campus Market sales paid to this PayPal address',
  paypal_change: 'have your Campus Market sales paid to a different PayPal address',
  admin: 'sign in to the Campus Market admin pages',
};

export function linkMail(purpose: CodePurpose, link: string): Omit<Mail, 'to'> {
  return {
    subject: 'Your Campus Market link',
    text: `Use this link to ${USE[purpose]}. It works once, for an hour:\n${link}\n\nIf you didn't ask for it, ignore this message.`,
  };
}

export function codeMail(purpose: CodePurpose, code: string, link: string | undefined): Omit<Mail, 'to'> {
  const ifNotAsked =
    purpose === 'paypal_change'
      ? 'someone else is signed in as you: choose “Sign out other devices” under Profile, Safety'
      : 'ignore this message';
  const paragraphs = [
    `Your code is ${code}`,
    `Enter it within ${CODE_MINUTES} minutes to ${USE[purpose]}.`,
    link && `Or use this link. It works once, for an hour, even if the code does not:\n${link}`,
    `If you didn't ask for it, ${ifNotAsked}. Nobody from Campus Market will ever ask you for a code.`,
  ];
  return { subject: 'Your Campus Market code', text: paragraphs.filter(Boolean).join('\n\n') };
}
