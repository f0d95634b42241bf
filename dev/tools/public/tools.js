const byId = (id) => document.getElementById(id);

function element(tag, props, ...children) {
  const node = Object.assign(document.createElement(tag), props);
  node.append(...children.filter(Boolean));
  return node;
}

async function send(path, body) {
  const response = await fetch(path, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body)
  });
  byId("problem").textContent = response.ok ? "" : (await response.json()).message;
  await refresh();
}

const messageCard = ({ id, channel, to, subject, text, hasPage }) =>
  element(
    "article",
    {},
    element("p", { className: "muted" }, `${channel === "sms" ? "SMS" : "Mail"} to ${to}`),
    subject && element("b", {}, subject),
    hasPage
      ? element("a", { href: `/mail/${id}`, target: "_blank" }, "Open the mail")
      : element("p", {}, text)
  );

function controlsFor({ id, status, arrived, takenOver }) {
  const button = (label, command, body) =>
    element("button", { onclick: () => send(`/rides/${id}/${command}`, body) }, label);
  if (status === "completed") {
    return [
      button("Confirm cash", "act", { action: "payment", method: "cash" }),
      button("Confirm QR payment", "act", { action: "payment", method: "qr" })
    ];
  }

  const beforeStart = ["assigned", "arriving"].includes(status);
  const otp = element("input", { placeholder: "OTP", ariaLabel: "OTP", inputMode: "numeric", size: 6 });
  function startTrip(event) {
    event.preventDefault();
    send(`/rides/${id}/act`, { action: "start", otp: otp.value });
  }

  return [
    button("Skip to the end", "skip", {}),
    beforeStart && !arrived && button("Skip to the pickup", "skip", { upTo: "start" }),
    button(takenOver ? "Hand back" : "Take over", "takeOver", { on: !takenOver }),
    beforeStart && button("Cancel as the driver", "act", { action: "cancel" }),
    status === "started" && button("End the trip here", "act", { action: "complete" }),
    beforeStart &&
      takenOver &&
      element("form", { className: "row", onsubmit: startTrip }, otp, element("button", {}, "Start the trip"))
  ];
}

const rideCard = (ride) =>
  element(
    "article",
    {},
    element(
      "div",
      { className: "row" },
      element("img", { src: ride.photoUrl, alt: "" }),
      element("b", {}, ride.driver),
      ride.title
    ),
    element("p", { className: "muted" }, ride.facts.join(" · ")),
    element("div", { className: "row" }, ...controlsFor(ride))
  );

/** Redraws a list only when it has changed, so that selected text and a half-typed OTP stay. */
function show(id, items, card) {
  const list = byId(id);
  const drawn = JSON.stringify(items);
  if (list.drawn !== drawn) Object.assign(list, { drawn }).replaceChildren(...items.map(card));
}

async function refresh() {
  const { now, onDuty, messages, rides } = await (await fetch("/state")).json();
  byId("now").textContent = now;
  byId("duty").checked = onDuty;
  show("messages", messages, messageCard);
  show("rides", rides, rideCard);
}

byId("duty").onchange = ({ target }) => send("/duty", { on: target.checked });
setInterval(refresh, 1000);
refresh();
