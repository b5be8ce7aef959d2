// Between them, these flows open every screen and dialog. Each yields the name of a state it reaches.
import type { Page } from '@playwright/test';
import { clickButton, expect, openTab, selectRadio, shown } from '../fixtures';

export const LONG_MISSION_NAME = 'Interplanetary Reconnaissance Lander XIV';
export const LONG_PRESET_LABEL = 'Write the conference abstract';

async function* visitDialog(page: Page, stateName: string, closeButtonName: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  yield stateName;
  await clickButton(page, closeButtonName);
}

async function* visitClock(page: Page) {
  await openTab(page, 'Clock');
  yield 'Clock';
  await clickButton(page, 'About this clock');
  yield* visitDialog(page, 'clock explanation', 'Got it');
  await shown(page, 'equation-of-time').click();
  yield* visitDialog(page, 'reading explanation', 'Got it');
  await clickButton(page, 'Choose a place');
  yield* visitDialog(page, 'place picker', 'Cancel');
  await shown(page, 'longitude-input').fill('234.25');
  await shown(page, 'longitude-input').press('Enter');
  yield 'longitude error';
  await shown(page, 'planet-mercury').click();
  await selectRadio(page, 'Earth seconds');
  yield 'Mercury in Earth seconds';
  await selectRadio(page, 'Stretched hours');
  await shown(page, 'planet-mars').click();
}

async function* visitOrbit(page: Page) {
  await openTab(page, 'Orbit');
  await shown(page, 'planet-earth').click();
  yield 'Orbit of Earth';
  await shown(page, 'planet-neptune').click();
  yield 'Orbit of Neptune';
  await clickButton(page, 'About this diagram');
  yield* visitDialog(page, 'orbit explanation', 'Got it');
  await clickButton(page, 'Time travel');
  await shown(page, 'travel-status').click();
  await page.getByRole('textbox').fill('1 Jan 2300');
  yield* visitDialog(page, 'travel date', 'Go');
  yield 'time travel';
  await clickButton(page, 'Time travel');
}

async function* visitMissions(page: Page) {
  await openTab(page, 'Clock');
  await clickButton(page, /Missions/);
  await expect(shown(page, 'mission-add')).toBeVisible();
  yield 'empty mission list';
  await shown(page, 'mission-add').click();
  await shown(page, 'form-save').click();
  yield 'mission form with errors';
  await selectRadio(page, /^InSight/);
  await shown(page, 'mission-name').fill(LONG_MISSION_NAME);
  await clickButton(page, 'Cancel');
  yield* visitDialog(page, 'discard confirmation', 'Keep editing');
  await shown(page, 'form-save').click();
  await expect(shown(page, 'mission-add')).toBeVisible();
  yield 'mission list';
  await shown(page, 'mission-sol').click();
  yield 'mission details';
  await clickButton(page, 'Delete mission');
  yield* visitDialog(page, 'mission deletion', 'Cancel');
  await clickButton(page, 'Show on clock');
  yield 'Clock with a pinned mission';
}

async function* visitTimer(page: Page) {
  await openTab(page, 'Timer');
  await expect(shown(page, 'preset-add')).toBeVisible();
  yield 'empty preset list';
  await shown(page, 'preset-add').click();
  await selectRadio(page, 'Mercury');
  await shown(page, 'preset-minutes').fill('999');
  await shown(page, 'preset-label').fill(LONG_PRESET_LABEL);
  yield 'preset form';
  await shown(page, 'form-save').click();
  await expect(shown(page, 'preset-card')).toBeVisible();
  yield 'preset list';
  await shown(page, 'session-start').click();
  yield* visitDialog(page, 'long session warning', 'Start');
  await expect(shown(page, 'session-pause')).toBeVisible();
  yield 'running session';
  await shown(page, 'session-pause').click();
  await expect(shown(page, 'session-resume')).toBeVisible();
  yield 'paused session';
  await clickButton(page, 'All timers');
  await shown(page, 'preset-card').click();
  await clickButton(page, 'Delete timer');
  yield* visitDialog(page, 'preset deletion', 'Cancel');
  await selectRadio(page, 'Mars');
  await shown(page, 'preset-minutes').fill('25');
  await shown(page, 'session-start').click();
  yield* visitDialog(page, 'replace confirmation', 'Replace');
  await expect(shown(page, 'session-pause')).toBeVisible();
  await page.clock.fastForward('30:00');
  yield* visitDialog(page, 'finish alert', 'Done');
}

async function* visitSettings(page: Page) {
  await openTab(page, 'Settings');
  yield 'Settings';
  await clickButton(page, /^About Othernoon/);
  yield 'About';
  await clickButton(page, 'Back');
  await clickButton(page, /^Widgets/);
  await expect(shown(page, 'widget-add')).toBeVisible();
  yield 'empty widget list';
  await shown(page, 'widget-add').click();
  await selectRadio(page, /^Timer/);
  await shown(page, 'form-save').click();
  yield 'timer widget editor';
  await selectRadio(page, /^Dial/);
  yield 'dial widget editor';
  await shown(page, 'form-save').click();
  await expect(shown(page, 'widget-add')).toBeVisible();
  yield 'widget list';
  await clickButton(page, /^Dial 1/);
  await clickButton(page, 'Delete widget');
  yield* visitDialog(page, 'widget deletion', 'Delete');
}

export const FLOWS = {
  Clock: visitClock,
  Orbit: visitOrbit,
  Missions: visitMissions,
  // Before Timer, because the widget editor's error state requires that no preset exists.
  Settings: visitSettings,
  Timer: visitTimer,
};
