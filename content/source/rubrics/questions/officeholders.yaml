# The right answers come from the officeholder feed. A name listed here is wrong only while it is
# not the right answer, so an election needs no change to this file.

- questions: [2008-028, 2008-029, 2008-040, 2008-047, 2025-030, 2025-038, 2025-039, 2025-057]
  wrongAnswerSets: [nationalFigures]

- questions: [2008-020, 2008-023, 2008-043, 2025-023, 2025-029, 2025-061]
  wrongAnswers:
    trump, biden, obama: That is the name of a President.

- questions: [2008-044, 2025-062]
  wrongAnswers:
    $largeCity, new york city:

- questions: [2008-046]
  wrongAnswers:
    republican, democrat, independent, libertarian, green, socialist, communist:
    republic, democracy: That is a form of government, not a party.
