import { launchStores, relaunchStores, saveAnswers, startInterview } from '@test/launch-stores';

describe('the interview store', () => {
  it('builds the same history round by round as at launch', async () => {
    const { services, stores } = await launchStores();
    saveAnswers(stores, startInterview(stores, 'full'), 'correct', 12);
    startInterview(stores, 'quick', 3);
    startInterview(stores, 'full', 9);
    startInterview(stores, 'full', 1);
    startInterview(stores, 'quick', 0);
    stores.interview.getState().abandonOpenInterviews();

    const { history } = (await relaunchStores(services)).interview.getState();

    expect(stores.interview.getState().history).toEqual(history);
  });

  it('ignores an answer that arrives after its round was abandoned', async () => {
    const { stores } = await launchStores();
    const interviewId = startInterview(stores, 'full', 1);
    stores.interview.getState().abandonOpenInterviews();

    saveAnswers(stores, interviewId, 'correct');

    expect(stores.interview.getState().records[interviewId].answers).toHaveLength(1);
  });

  it('applies Again once when a gap is added twice', async () => {
    const { stores } = await launchStores();
    const interviewId = startInterview(stores, 'quick', 3);

    stores.interview.getState().addGapsToStudy(interviewId, ['2025-001']);
    stores.interview.getState().addGapsToStudy(interviewId, ['2025-001']);

    expect(stores.study.getState().cards['2025-001'].lapses).toBe(1);
  });

  it('subtracts one miss when an answer is disputed twice', async () => {
    const { stores } = await launchStores();
    startInterview(stores, 'quick', 3);
    const interviewId = startInterview(stores, 'quick', 3);

    stores.interview.getState().disputeAnswer(interviewId, '2025-001');
    stores.interview.getState().disputeAnswer(interviewId, '2025-001');

    expect(stores.interview.getState().gapIndex['2025-001'].missCount).toBe(1);
  });
});
