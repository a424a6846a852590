import { Component } from 'react';
import { Refusal } from '../rules/Refusal.js';
import { FullNote } from './FullNote';

export class TroubleBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <FullNote
        icon="alert-circle-outline"
        title="The record could not be shown"
        hint={error instanceof Refusal ? error.message : 'Nothing that was saved has been changed.'}
        action="Try again"
        onPress={() => this.setState({ error: null })}
      />
    );
  }
}
