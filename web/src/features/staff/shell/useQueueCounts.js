import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { queueQueries } from "../queries.js";

const sumCounts = (counts) => counts.reduce((total, count = 0) => total + count, 0);

const getRowCount = ({ data, hasNextPage }) => (hasNextPage ? `${data.rows.length}+` : data?.rows.length);

/** Returns the number of pending items by section name. Only the queues of `sections` are fetched. */
export function useQueueCounts(sections) {
  const getOptions = (sectionName, queueName) => ({
    ...queueQueries[queueName],
    enabled: sections.some(({ name }) => name === sectionName)
  });
  const emergencies = useQuery(getOptions("emergencies", "emergencies")).data;
  const questions = useInfiniteQuery(getOptions("emergencies", "questions")).data;
  const tickets = useQuery(getOptions("tickets", "tickets")).data;
  const batches = useInfiniteQuery(getOptions("withdrawals", "batches")).data;

  return {
    emergencies: sumCounts([emergencies?.length, questions?.rows.length]),
    tickets: sumCounts(Object.values({ ...tickets?.waiting, emergency: 0 })),
    unassigned: getRowCount(useInfiniteQuery(getOptions("unassigned", "unassigned"))),
    stuck: getRowCount(useInfiniteQuery(getOptions("stuck", "stuck"))),
    travel: getRowCount(useInfiniteQuery(getOptions("travel", "orders"))),
    accounts: getRowCount(useInfiniteQuery(getOptions("accounts", "bankAccounts"))),
    withdrawals: batches && batches.waiting.count + sumCounts(batches.rows.map(({ unsettled }) => unsettled))
  };
}
