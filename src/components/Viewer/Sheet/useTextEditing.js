import {useRef, useState} from 'react';
import {keepTextOnPage} from 'markup/keepOnPage';
import {createId} from 'services/createId';

// These types draw nothing but their text, so an empty one is not kept.
const TEXT_ONLY_TYPES = new Set(['text', 'callout']);

function isBlank({type, comment}) {
  return TEXT_ONLY_TYPES.has(type) && comment.trim() === '';
}

/** Edits one markup's text on the sheet. Each keystroke is saved, and all of them are one undo step. */
export function useTextEditing(page, {onChange, onTextPlaced}) {
  const [markup, setMarkup] = useState(null);
  const sessionRef = useRef(null);

  function saveChanges(changes) {
    const session = sessionRef.current;
    const patch = session.isStored
      ? {id: session.markup.id, ...changes}
      : session.markup;
    session.isStored = true;
    onChange([patch], {coalesceKey: session.coalesceKey});
  }

  function beginEditing(target) {
    const isNew = target.id === undefined;
    const next = isNew ? {...target, id: createId()} : target;
    sessionRef.current = {
      markup: next,
      isNew,
      isStored: !isNew,
      coalesceKey: createId(),
    };
    setMarkup(next);
    if (isNew && !isBlank(next)) {
      saveChanges(next);
    }
  }

  function editMarkup(changes) {
    const session = sessionRef.current;
    if (!session) {
      return;
    }
    session.markup = keepTextOnPage({...session.markup, ...changes}, page);
    setMarkup(session.markup);
    if (session.isStored || !isBlank(session.markup)) {
      const {geometry, properties} = session.markup;
      saveChanges({...changes, geometry, properties});
    }
  }

  function clearSession() {
    sessionRef.current = null;
    setMarkup(null);
  }

  /** Returns the id of a markup that this session placed and kept, or null. */
  function endEditing() {
    const session = sessionRef.current;
    if (!session) {
      return null;
    }
    clearSession();
    const {id} = session.markup;
    if (!isBlank(session.markup)) {
      return session.isNew ? id : null;
    }
    if (session.isStored) {
      onChange([{id, deleted: true}], {coalesceKey: session.coalesceKey});
    }
    return null;
  }

  function finishEditing() {
    const placedId = endEditing();
    if (placedId) {
      onTextPlaced(placedId);
    }
  }

  return {
    markup,
    beginEditing,
    changeText: comment => editMarkup({comment}),
    changeStyle: style => editMarkup({style}),
    finishEditing,
    endEditing,
  };
}
