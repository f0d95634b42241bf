import { useQuery } from "@tanstack/react-query";
import { rides } from "../api.js";
import { createLiveQuery } from "../queries.js";

export const useRide = (id) => useQuery(createLiveQuery(["rides", id], () => rides.ride(id)));
